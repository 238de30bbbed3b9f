import { hasTemplate } from '../domain/rotationTemplates';
import { t } from '../i18n';
import { formatInlineDate } from '../i18n/format';
import { useDialog } from './useDialog';

/**
 * Returns `offerRebuild(previous, next)`, which asks whether to rebuild the rotations if the programme or start date
 * has changed and `next` has a template. It resolves `true` to rebuild, `false` to keep and `undefined` on dismissal.
 */
export function useRebuildOffer() {
    const dialog = useDialog();

    return async function offerRebuild({ programme, internshipStart, blocks }, next) {
        const hasChanged = next.programme !== programme || next.internshipStart !== internshipStart;
        if (!hasChanged || !hasTemplate(next.programme)) {
            return false;
        }
        const manualCount = blocks.filter((block) => block.source === 'manual').length;
        const sentences = [
            t('rotations.rebuild.message', {
                programme: t(`onboarding.programmes.${next.programme}`),
                date: formatInlineDate(next.internshipStart, 'dayMonthYear'),
            }),
            manualCount > 0 && t('rotations.rebuild.manualCount', { count: manualCount }),
        ];
        return dialog.confirm({
            title: t('rotations.rebuild.title'),
            message: sentences.filter(Boolean).join(' '),
            confirmLabel: t('rotations.rebuild.confirm'),
            cancelLabel: t('rotations.rebuild.keep'),
            isDestructive: manualCount > 0,
        });
    };
}
