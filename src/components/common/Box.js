import { createBox } from '@shopify/restyle';

const Box = createBox();

export default Box;
