import {
  folderNameSchema,
  MAX_FOLDER_NAME_LENGTH,
  type Folder,
  type PublicUser,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';

export function useFolderTexts() {
  const { t } = useTranslation('sync');

  function formatMemberCount({ members }: Folder): string {
    const count = members.length;
    return count === 1 ? t('folders.onlyYou') : t('folders.memberCount', { count });
  }

  function validateFolderName(name: string): string | null {
    if (folderNameSchema.safeParse(name).success) return null;
    if (!name) return t('folders.nameRequired');
    return t('folders.nameTooLong', { limit: MAX_FOLDER_NAME_LENGTH });
  }

  return {
    formatMemberCount,
    validateFolderName,
    formatUserName: (user: PublicUser) => user.displayName || t('unnamedUser'),
    formatFolderSummary: (folder: Folder, planCount: number) =>
      `${t('folders.planCount', { count: planCount })} · ${formatMemberCount(folder)}`,
  };
}
