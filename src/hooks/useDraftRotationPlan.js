import { useState } from 'react';

import { buildRotationBlocks, getTemplateBlocks } from '../domain/rotationTemplates';
import { useRebuildOffer } from './useRebuildOffer';
import { useServices } from './useServices';

const EMPTY_DRAFT = { programme: null, internshipStart: null, blocks: [], isEdited: false };

/** Returns a `plan` like `useRotationPlan`'s that is held in memory until onboarding saves it. */
export function useDraftRotationPlan() {
    const { createUuid } = useServices();
    const offerRebuild = useRebuildOffer();
    const [draft, setDraft] = useState(EMPTY_DRAFT);

    async function updateBlocks(editBlocks) {
        const editedDraft = { ...draft, blocks: editBlocks(draft.blocks), isEdited: true };
        setDraft(editedDraft);
        return { undo: async () => setDraft((currentDraft) => (currentDraft === editedDraft ? draft : currentDraft)) };
    }

    /** Builds the blocks from the template, asking first if edits would be lost. Resolves `false` on dismissal. */
    async function applyInternship({ programme, internshipStart }) {
        const shouldRebuild = !draft.isEdited || (await offerRebuild(draft, { programme, internshipStart }));
        if (shouldRebuild === undefined) {
            return false;
        }
        if (shouldRebuild) {
            const templateBlocks = buildRotationBlocks(getTemplateBlocks(programme), internshipStart);
            const blocks = templateBlocks.map((block) => ({ ...block, id: createUuid() }));
            setDraft({ programme, internshipStart, blocks, isEdited: false });
        } else {
            setDraft({ ...draft, programme, internshipStart });
        }
        return true;
    }

    return { ...draft, updateBlocks, applyInternship };
}
