import type {StaticScreenProps} from '@react-navigation/native';
import type {ComponentType} from 'react';

type ParamList = Record<string, Record<string, unknown> | undefined>;

/** The component of each route in `Params`. */
export type ScreenList<Params extends ParamList> = {
  [Name in keyof Params]: ComponentType<StaticScreenProps<Params[Name]>>;
};
