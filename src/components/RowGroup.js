import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A few rows in one card. A list that can grow uses CardList. */
const RowGroup = ({ children, variant }) => (
  <Card isFlush variant={variant}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider isInset />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default RowGroup;
