import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { joinList } from '../../i18n/format';
import Box from '../common/Box';
import Card from '../common/Card';
import Text from '../common/Text';

export default function PreviewSummary({ newCount, alreadyAddedCount, attentionCount }) {
    const figures = [
        { title: t('roster.sections.new'), count: newCount },
        { title: t('roster.sections.alreadyAdded'), count: alreadyAddedCount },
        { title: t('roster.sections.attention'), count: attentionCount, isAccented: attentionCount > 0 },
    ].map((figure) => ({ ...figure, label: `${figure.title}: ${figure.count}` }));
    useAnnouncement(joinList(figures.map((figure) => figure.label)));

    return (
        <Card isInverse flexDirection="row" flexWrap="wrap" gap="m">
            {figures.map(({ title, count, label, isAccented }) => (
                <Box key={title} accessible aria-label={label} flexGrow={1}>
                    <Text variant="display" color={isAccented ? 'inverseAccent' : 'onInverse'}>
                        {count}
                    </Text>
                    <Text variant="caption" color="onInverseSecondary">
                        {title}
                    </Text>
                </Box>
            ))}
        </Card>
    );
}
