import { View } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetControlProps } from './Sheet';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon?: IconName;
  /** When defined, the action is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

/** A menu or a single choice. `onClose` runs before the action, which may open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            title={label}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
