import { Children, Fragment } from 'react';

import Card from './Card';
import Divider from './Divider';

/** A card of rows with a divider between its direct children. */
export default function RowGroup({ children, ...props }) {
    return (
        <Card padding="none" overflow="hidden" {...props}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <Divider marginHorizontal="l" />}
                    {child}
                </Fragment>
            ))}
        </Card>
    );
}
