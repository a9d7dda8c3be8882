import { Screen } from '../../../components/Screen.jsx';
import { SplitView } from '../../../components/SplitView.jsx';
import { OfflineBanner } from '../../../components/sync/OfflineBanner.jsx';

/** A list, with the selected row's `detail` beside it in a wide window. */
export function ListScreen({ header, footer, detail, placeholder, children }) {
  const fullHeader = (
    <>
      {header}
      <OfflineBanner />
    </>
  );
  return (
    <Screen scroll={false} width="full" header={fullHeader} footer={footer}>
      <SplitView list={children} detail={detail} placeholder={placeholder} />
    </Screen>
  );
}
