import { MAX_ALERT_RADIUS_M, MIN_ALERT_RADIUS_M, MIN_DWELL_MS } from '@wayfinch/common';
import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { Switch } from '../../components/Switch';
import { TextLink } from '../../components/TextLink';
import { colors } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AutoAudioRow } from './AutoAudioRow';
import { useGuideIssue } from './useGuideIssue';

const RADIUS_STEP_M = 10;

export function ProximitySettingsSection() {
  const { t } = useTranslation('trip', { keyPrefix: 'settings' });
  const { formatDistance } = useFormatters();
  const { sessionStore, proximityStore } = useRuntime();
  const { changeSettings } = sessionStore.getState();
  const { proximityAlerts, alertRadiusM } = useCurrentUser();
  const watchedCount = useStore(proximityStore, (state) => state.watchedPlaces.length);
  const footnote = t('footnote', { seconds: MIN_DWELL_MS / millisecondsInSecond });

  function formatAlertsSubtitle(): string {
    if (!proximityAlerts) return t('alertsOffSubtitle');
    return watchedCount > 0 ? t('watching', { count: watchedCount }) : t('alertsSubtitle');
  }

  return (
    <ListGroup title={t('title')} footnote={footnote}>
      <ListRow
        icon="notifications"
        iconColor={colors.warning}
        title={t('alerts')}
        subtitle={formatAlertsSubtitle()}
        trailing={
          <Switch
            label={t('alerts')}
            isChecked={proximityAlerts}
            onChange={(isChecked) => changeSettings({ proximityAlerts: isChecked })}
          />
        }
      />
      <ListRow
        icon="radio-button-on"
        iconColor={colors.accent}
        title={t('radius')}
        trailing={
          <Stepper
            label={t('radius')}
            value={alertRadiusM}
            min={MIN_ALERT_RADIUS_M}
            max={MAX_ALERT_RADIUS_M}
            step={RADIUS_STEP_M}
            formatValue={formatDistance}
            onChange={(value) => changeSettings({ alertRadiusM: value })}
          />
        }
      />
      {proximityAlerts && <AutoAudioRow />}
      {proximityAlerts && <PermissionRow />}
    </ListGroup>
  );
}

function PermissionRow() {
  const { t } = useTranslation('trip', { keyPrefix: 'settings' });
  const { issue, disclosureSheetProps } = useGuideIssue();
  if (!issue) {
    return (
      <ListRow
        icon="shield-checkmark"
        iconColor={colors.success}
        title={t('permissions')}
        subtitle={t('permissionsGranted')}
      />
    );
  }

  return (
    <>
      <ListRow
        icon={issue.icon}
        iconColor={colors.error}
        title={issue.title}
        subtitle={issue.message}
        trailing={<TextLink {...issue.action} />}
      />
      <ConfirmSheet {...disclosureSheetProps} />
    </>
  );
}
