import { MasterDataScreen } from '../master-data/MasterDataScreen.jsx';
import { MasterRecordScreen } from '../master-data/RecordPage.jsx';
import { WarehouseSettingsScreen } from '../settings/WarehouseSettingsScreen.jsx';
import { StockScreen } from '../stock/StockScreen.jsx';
import { MoreScreen } from './MoreScreen.jsx';

export const moreScreens = {
  More: MoreScreen,
  MasterData: MasterDataScreen,
  Item: MasterRecordScreen,
  Location: MasterRecordScreen,
  Courier: MasterRecordScreen,
  User: MasterRecordScreen,
  Stock: StockScreen,
  WarehouseSettings: WarehouseSettingsScreen,
};
