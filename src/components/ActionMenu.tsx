import {createContext, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {BottomSheet} from './BottomSheet';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

export interface MenuAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface Menu {
  title: string;
  subtitle?: string;
  actions: MenuAction[];
}

const ActionMenuContext = createContext<((menu: Menu) => void) | null>(null);

export function ActionMenuProvider({children}: {children: ReactNode}): ReactElement {
  const [menu, setMenu] = useState<Menu | null>(null);
  return (
    <ActionMenuContext value={setMenu}>
      {children}
      {menu && (
        <BottomSheet title={menu.title} subtitle={menu.subtitle} onClose={() => setMenu(null)}>
          <View>
            {menu.actions.map(action => (
              <ListRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                subtitle={action.description}
                isDestructive={action.isDestructive}
                hasChevron={false}
                onPress={() => {
                  setMenu(null);
                  action.onPress();
                }}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </ActionMenuContext>
  );
}

/** Returns a function that opens a menu in a bottom sheet. */
export function useActionMenu(): (menu: Menu) => void {
  return useRequiredContext(ActionMenuContext, 'ActionMenuProvider');
}
