import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { SheetModal } from './SheetModal';

export type ActionSheetItem = Action & {
  icon: IconName;
  subtitle?: string;
  isDestructive?: boolean;
};

type ActionSheetProps = {
  isOpen: boolean;
  /** Also called before the `onPress` of the chosen action. */
  onClose: () => void;
  title: string;
  actions: readonly ActionSheetItem[];
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <SheetModal {...sheetProps}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            hasSeparator={index < actions.length - 1}
            onPress={() => {
              sheetProps.onClose();
              return action.onPress();
            }}
          />
        ))}
      </View>
    </SheetModal>
  );
}
