import { useMutation } from '@tanstack/react-query';
import { Icon } from '@wayfinch/mobile/src/components/Icon';
import { ListRow } from '@wayfinch/mobile/src/components/ListRow';
import { colors } from '@wayfinch/mobile/src/config/theme';

interface CopyRowProps {
  title: string;
  subtitle: string;
  /** Defaults to `title`. */
  copiedText?: string;
}

export function CopyRow({ title, subtitle, copiedText = title }: CopyRowProps) {
  const { mutate, reset, isSuccess } = useMutation({
    mutationFn: () => navigator.clipboard.writeText(copiedText),
    networkMode: 'always',
  });

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={`Copy ${title}`}
      trailing={
        isSuccess ? (
          <Icon name="checkmark" color={colors.success} />
        ) : (
          <Icon name="copy-outline" color={colors.textMuted} />
        )
      }
      onPress={() => mutate()}
      onBlur={reset}
    />
  );
}
