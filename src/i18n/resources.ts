import {alerts} from './en/alerts';
import {autoRead} from './en/autoRead';
import {cartridge} from './en/cartridge';
import {common} from './en/common';
import {dashboard} from './en/dashboard';
import {insights} from './en/insights';
import {plan} from './en/plan';
import {platform} from './en/platform';
import {printer} from './en/printer';
import {printerSetup} from './en/printerSetup';
import {reorder} from './en/reorder';
import {settings} from './en/settings';
import {signIn} from './en/signIn';
import {stock} from './en/stock';
import {sync} from './en/sync';
import {team} from './en/team';
import {transfer} from './en/transfer';
import {validation} from './en/validation';

export const resources = {
  en: {
    alerts,
    autoRead,
    cartridge,
    common,
    dashboard,
    insights,
    plan,
    platform,
    printer,
    printerSetup,
    reorder,
    settings,
    signIn,
    stock,
    sync,
    team,
    transfer,
    validation,
  },
} as const;
