import { Card } from '../../../components/Card.jsx';
import { LabelValue } from '../../../components/LabelValue.jsx';
import { Stack } from '../../../components/Stack.jsx';

/** A card of `facts`, an object from label to value. Facts with no value are left out. */
export function FactCard({ facts, children }) {
  return (
    <Card>
      <Stack>
        {children}
        {Object.entries(facts).map(([label, value]) =>
          value ? <LabelValue key={label} inline label={label} value={value} /> : null,
        )}
      </Stack>
    </Card>
  );
}
