import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Card } from '../../../components/Card.jsx';
import { Divider } from '../../../components/Divider.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { IconTile } from '../../../components/IconTile.jsx';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { MenuRow } from '../../../components/MenuRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Row } from '../../../components/Row.jsx';
import { Section } from '../../../components/Section.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useResource } from '../../../hooks/useResource.js';
import { formatTaskTitle } from '../board/taskText.js';
import { FactCard } from '../common/FactCard.jsx';
import { RecordLoader, RecordScreen } from '../common/RecordScreen.jsx';
import { joinParts } from '../common/text.js';
import {
  DISCREPANCY_APPEARANCES,
  formatDiscrepancyGoods,
  formatDiscrepancyTitle,
  formatReason,
  formatRefusal,
} from './discrepancyText.js';
import { RemedyDialog, RemedyMenu } from './Remedies.jsx';

const ORDER_ROUTES_BY_TASK_TYPE = {
  receive: 'PurchaseOrder',
  pick: 'SalesOrder',
  pack: 'SalesOrder',
  handover: 'SalesOrder',
};

function Finding({ discrepancy }) {
  const dates = useDates();
  const { details } = discrepancy;
  const goods = formatDiscrepancyGoods(discrepancy);
  const reason = formatReason(discrepancy);
  return (
    <FactCard
      facts={{
        SKU: discrepancy.sku,
        Suggested: details.suggestedLocationCode,
        [discrepancy.type === 'override' ? 'Placed at' : 'Location']: discrepancy.locationCode,
        [discrepancy.type === 'conflict' ? 'Operator' : 'Reported by']: discrepancy.reportedByName,
        Time: dates.formatDateTime(discrepancy.createdAt),
      }}
    >
      <Row gap="md">
        <IconTile {...DISCREPANCY_APPEARANCES[discrepancy.type]} />
        <View style={styles.fill}>
          <Text variant="title">{goods ?? reason}</Text>
          {goods ? <Text color="muted">{reason}</Text> : null}
        </View>
      </Row>
      {details.note ? <Text>{`“${details.note}”`}</Text> : null}
      <Divider />
    </FactCard>
  );
}

function RefusalCard({ refusal }) {
  const dates = useDates();
  return (
    <Card style={styles.refusal}>
      <Text weight="semibold">{refusal.summary}</Text>
      <Text variant="secondary">
        {joinParts(
          refusal.deviceTime && dates.formatDateTime(refusal.deviceTime),
          formatRefusal(refusal.message),
        )}
      </Text>
    </Card>
  );
}

function RelatedWork({ discrepancy }) {
  const navigation = useNavigation();
  const { countId, restTaskId } = discrepancy.details;
  const orderRoute = ORDER_ROUTES_BY_TASK_TYPE[discrepancy.taskType];
  const openTask = taskId => navigation.navigate('BoardTask', { taskId });
  return (
    <MenuGroup>
      {restTaskId && (
        <MenuRow
          icon={Check}
          tone="good"
          label="Pick for the rest"
          description="Created"
          onPress={() => openTask(restTaskId)}
        />
      )}
      {countId && (
        <MenuRow
          icon={Check}
          tone="good"
          label="Count of this location"
          description="Opened"
          onPress={() => navigation.navigate('CountReview', { countId })}
        />
      )}
      <MenuRow
        icon={ScanBarcode}
        label={formatTaskTitle({ type: discrepancy.taskType, ref: discrepancy.ref })}
        description="The task and its scans"
        onPress={() => openTask(discrepancy.taskId)}
      />
      {orderRoute && (
        <MenuRow
          icon={FileText}
          label={`Order ${discrepancy.ref}`}
          description={discrepancy.partyName}
          onPress={() => navigation.navigate(orderRoute, { orderId: discrepancy.sourceId })}
        />
      )}
    </MenuGroup>
  );
}

function DiscrepancyView({ resource, discrepancy }) {
  const dates = useDates();
  const [dialog, setDialog] = useState(null);
  const { refusals = [], instructions = [] } = discrepancy.details;
  const { resolved } = discrepancy;
  return (
    <>
      <RecordScreen
        resource={resource}
        title={formatDiscrepancyTitle(discrepancy)}
        bandLeft={discrepancy.partyName}
        bandRight={
          resolved ? joinParts('Resolved', dates.formatDateTime(discrepancy.resolvedAt)) : 'Open'
        }
        footer={
          !resolved && (
            <Footer>
              <Button label="Resolve with a note" onPress={() => setDialog('resolve')} />
            </Footer>
          )
        }
        rows={refusals}
        getKey={(_refusal, index) => index}
        renderRow={refusal => <RefusalCard refusal={refusal} />}
      >
        {resolved && (
          <Notice tone="good" title={`Resolved by ${discrepancy.resolvedByName}`}>
            {discrepancy.note}
          </Notice>
        )}
        <Finding discrepancy={discrepancy} />
        {instructions.length > 0 && (
          <Notice tone="warning" title="The operator was told">
            {instructions.join('\n')}
          </Notice>
        )}
        <RemedyMenu remedies={discrepancy.remedies} onChoose={setDialog} />
        <RelatedWork discrepancy={discrepancy} />
        {refusals.length > 0 && <Section title="Not booked" />}
      </RecordScreen>
      <RemedyDialog name={dialog} discrepancy={discrepancy} onClose={() => setDialog(null)} />
    </>
  );
}

export function DiscrepancyPage({ discrepancyId }) {
  const resource = useResource(`/discrepancies/${discrepancyId}`);
  return (
    <RecordLoader resource={resource} title="Discrepancy">
      {discrepancy => <DiscrepancyView resource={resource} discrepancy={discrepancy} />}
    </RecordLoader>
  );
}

export function DiscrepancyScreen({ route }) {
  return <DiscrepancyPage discrepancyId={route.params.discrepancyId} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  refusal: { gap: 2 },
});
