import {CommonActions, StackActions, type NavigationAction} from '@react-navigation/native';

const PRINTER_LINK = /^tonerly:\/\/printers\/([\w-]+)\/?$/;
const REORDER_LINK = /^tonerly:\/\/reorder\/?$/;

/** Returns null for a `url` that is not one of the app's links. */
export function getDeepLinkAction(url: string): NavigationAction | null {
  const printerId = PRINTER_LINK.exec(url)?.[1];
  if (printerId) {
    return CommonActions.navigate('PrinterDetail', {printerId});
  }
  return REORDER_LINK.test(url) ? StackActions.popTo('Tabs', {screen: 'Reorder'}) : null;
}
