import { ConnectPhoneScreen } from '../server-address/ConnectPhoneScreen.jsx';
import { AuditTrailScreen } from './audit/AuditTrailScreen.jsx';
import { NewTaskScreen } from './board/NewTaskScreen.jsx';
import { TaskBoardScreen } from './board/TaskBoardScreen.jsx';
import { BoardTaskScreen } from './board/TaskPage.jsx';
import { TodayScreen } from './board/TodayScreen.jsx';
import { CountReviewScreen } from './counts/CountPage.jsx';
import { CountsScreen } from './counts/CountsScreen.jsx';
import { NewCountScreen } from './counts/NewCountScreen.jsx';
import { DiscrepanciesScreen } from './discrepancies/DiscrepanciesScreen.jsx';
import { DiscrepancyScreen } from './discrepancies/DiscrepancyPage.jsx';
import { HandoverRecordScreen } from './handovers/HandoverPage.jsx';
import { HandoversScreen } from './handovers/HandoversScreen.jsx';
import { MasterDataScreen } from './master-data/MasterDataScreen.jsx';
import { MasterRecordScreen } from './master-data/RecordPage.jsx';
import { MoreScreen } from './more/MoreScreen.jsx';
import { OrderFormScreen } from './orders/OrderFormScreen.jsx';
import { OrdersScreen } from './orders/OrdersScreen.jsx';
import { PurchaseOrderScreen } from './orders/PurchaseOrderPage.jsx';
import { SalesOrderScreen } from './orders/SalesOrderPage.jsx';
import { WarehouseSettingsScreen } from './settings/WarehouseSettingsScreen.jsx';
import { StockScreen } from './stock/StockScreen.jsx';
import { ExportScreen } from './transfer/ExportScreen.jsx';
import { ImportScreen } from './transfer/ImportScreen.jsx';

export const supervisorScreens = {
  TaskBoard: TaskBoardScreen,
  BoardTask: BoardTaskScreen,
  NewTask: NewTaskScreen,
  Today: TodayScreen,
  Orders: OrdersScreen,
  OrderForm: OrderFormScreen,
  PurchaseOrder: PurchaseOrderScreen,
  SalesOrder: SalesOrderScreen,
  Counts: CountsScreen,
  NewCount: NewCountScreen,
  CountReview: CountReviewScreen,
  Discrepancies: DiscrepanciesScreen,
  Discrepancy: DiscrepancyScreen,
  Handovers: HandoversScreen,
  HandoverRecord: HandoverRecordScreen,
  More: MoreScreen,
  MasterData: MasterDataScreen,
  Item: MasterRecordScreen,
  Location: MasterRecordScreen,
  Courier: MasterRecordScreen,
  User: MasterRecordScreen,
  Stock: StockScreen,
  WarehouseSettings: WarehouseSettingsScreen,
  Import: ImportScreen,
  Export: ExportScreen,
  AuditTrail: AuditTrailScreen,
  ConnectPhone: ConnectPhoneScreen,
};
