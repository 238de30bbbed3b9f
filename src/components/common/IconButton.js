import { MIN_TARGET_SIZE } from '../../theme/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
    outlined: { color: 'textPrimary', backgroundColor: 'surface', borderColor: 'border', borderWidth: 1 },
    plain: { color: 'textPrimary' },
    primary: { color: 'onPrimary', backgroundColor: 'primary' },
};

export default function IconButton({ icon, variant = 'outlined', size = MIN_TARGET_SIZE, isDirectional, ...props }) {
    const { color, ...boxProps } = VARIANTS[variant];
    return (
        <Touchable
            width={size}
            height={size}
            alignItems="center"
            justifyContent="center"
            borderRadius="full"
            {...boxProps}
            {...props}
        >
            <Icon icon={icon} size={Math.round(size * 0.46)} color={color} isDirectional={isDirectional} />
        </Touchable>
    );
}
