import { Children, Fragment } from 'react';
import { Card } from './Card.jsx';
import { Divider } from './Divider.jsx';
import { Section } from './Section.jsx';

export function MenuGroup({ title, children }) {
  const card = (
    <Card padded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}
