import { CountReviewScreen } from '../counts/CountPage.jsx';
import { CountsScreen } from '../counts/CountsScreen.jsx';
import { NewCountScreen } from '../counts/NewCountScreen.jsx';
import { DiscrepanciesScreen } from '../discrepancies/DiscrepanciesScreen.jsx';
import { DiscrepancyScreen } from '../discrepancies/DiscrepancyPage.jsx';
import { HandoverRecordScreen } from '../handovers/HandoverPage.jsx';
import { HandoversScreen } from '../handovers/HandoversScreen.jsx';
import { OrderFormScreen } from '../orders/OrderFormScreen.jsx';
import { OrdersScreen } from '../orders/OrdersScreen.jsx';
import { PurchaseOrderScreen } from '../orders/PurchaseOrderPage.jsx';
import { SalesOrderScreen } from '../orders/SalesOrderPage.jsx';
import { NewTaskScreen } from './NewTaskScreen.jsx';
import { TaskBoardScreen } from './TaskBoardScreen.jsx';
import { BoardTaskScreen } from './TaskPage.jsx';
import { TodayScreen } from './TodayScreen.jsx';

export const boardScreens = {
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
};
