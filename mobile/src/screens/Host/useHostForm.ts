import { hostProfileSchema, type HostProfile } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';

export function useHostForm(savedProfile: HostProfile | null) {
  const { t } = useTranslation('moderation');
  const { homeCity, language } = useCurrentUser();
  const [changes, setChanges] = useState<Partial<HostProfile>>({});
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const initialValues = savedProfile ?? { city: homeCity ?? '', bio: '', languages: [language] };
  const values: HostProfile = { ...initialValues, ...changes };
  const parseResult = hostProfileSchema.safeParse(values);

  function getFieldError(field: keyof HostProfile): string | null {
    const issue = parseResult.error?.issues.find(({ path }) => path[0] === field);
    if (issue?.code === 'too_big') return t('host.form.tooLong', { max: issue.maximum });
    return issue && areErrorsVisible ? t(`host.form.${field}.required`) : null;
  }

  /** Shows the errors. Returns undefined when there is one. */
  function validateValues(): HostProfile | undefined {
    setAreErrorsVisible(true);
    return parseResult.data;
  }

  return {
    values,
    isEdited: Object.keys(changes).length > 0,
    changeValues: (newChanges: Partial<HostProfile>) => setChanges({ ...changes, ...newChanges }),
    getFieldError,
    validateValues,
  };
}
