import { Screen } from '../../../components/Screen.jsx';
import { SplitView } from '../../../components/SplitView.jsx';

/** A list, with the selected row's `detail` beside it in a wide window. */
export function ListScreen({ header, footer, detail, placeholder, children }) {
  return (
    <Screen scroll={false} width="full" header={header} footer={footer}>
      <SplitView list={children} detail={detail} placeholder={placeholder} />
    </Screen>
  );
}
