import Box from './Box';

export default function Card({ isInverse = false, ...props }) {
    return (
        <Box
            padding="l"
            borderRadius="card"
            borderWidth={1}
            borderColor={isInverse ? 'inverseSurface' : 'border'}
            backgroundColor={isInverse ? 'inverseSurface' : 'surface'}
            {...props}
        />
    );
}
