import { useMutation, useQuery } from '@tanstack/react-query';

import { sendRequest } from '@/api/client';

import { OptionSection } from './OptionSection';

const MODEL_MODE_URL = '/dev/model-mode';

const MODEL_MODES = [
  { value: 'normal', label: 'Normal' },
  { value: 'slow', label: 'Slow' },
  { value: 'unreachable', label: 'Unreachable' },
  { value: 'refusing', label: 'Refusing' },
  { value: 'malformed', label: 'Malformed' },
  { value: 'noFood', label: 'No food' },
];

export function ModelModeSection() {
  const modeQuery = useQuery({
    queryKey: ['devModelMode'],
    queryFn: () => sendRequest<{ mode: string }>({ url: MODEL_MODE_URL }),
    staleTime: 0,
    meta: { persistence: 'never' },
  });
  const modeMutation = useMutation({
    mutationFn: (mode: string) =>
      sendRequest({ method: 'PUT', url: MODEL_MODE_URL, data: { mode } }),
    onSettled: () => modeQuery.refetch(),
  });

  return (
    <OptionSection
      title={modeQuery.isError ? 'Fake model (not running)' : 'Fake model'}
      options={MODEL_MODES}
      selectedValue={modeQuery.data?.mode}
      onSelect={modeMutation.mutate}
    />
  );
}
