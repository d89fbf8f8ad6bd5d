import type {ScreenList} from './screenList';

export type SettingsParams = {
  Team: undefined;
  Invitations: undefined;
  DeleteData: undefined;
  Currency: undefined;
};

export const settingsScreens: ScreenList<SettingsParams> = {};
