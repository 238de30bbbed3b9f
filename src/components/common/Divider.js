import Box from './Box';

export default function Divider(props) {
    return <Box height={1} backgroundColor="border" {...props} />;
}
