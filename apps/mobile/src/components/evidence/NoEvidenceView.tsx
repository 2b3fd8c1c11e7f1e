import { StateView } from '@/components/ui/StateView';

export function NoEvidenceView() {
  return (
    <StateView
      title="No registered evidence yet"
      message="We only explain foods with published studies in our library. This didn't count toward your limit."
    />
  );
}
