import { useTranslation } from 'react-i18next';
import { Flag } from '../../components/Flag';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';

interface CountryHeaderProps {
  countryCode: string | null;
  stampCount: number;
}

export function CountryHeader({ countryCode, stampCount }: CountryHeaderProps) {
  const { t } = useTranslation('passport');
  const { formatCountryName } = useFormatters();

  return (
    <SectionHeader
      title={countryCode ? formatCountryName(countryCode) : t('unknownCountry')}
      detail={t('stampCount', { count: stampCount })}
      leading={countryCode && <Flag countryCode={countryCode} size={22} />}
    />
  );
}
