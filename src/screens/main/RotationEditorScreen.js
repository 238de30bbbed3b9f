import RotationEditor from '../../components/rotations/RotationEditor';
import { useRotationPlan } from '../../hooks/useRotationPlan';

/** Route params: `{ block }` edits a saved block, and none adds one. */
export default function RotationEditorScreen({ route }) {
    const plan = useRotationPlan();
    return <RotationEditor plan={plan} block={route.params?.block} />;
}
