import { useState } from 'react';

/** Keeps a record as first loaded, so that its editor stays on screen while closing after a deletion. */
export function useFirstLoadedData<Data>(data: Data | null | undefined): Data | null | undefined {
  const [firstData, setFirstData] = useState(data);
  if (!firstData && data) setFirstData(data);
  return firstData ?? data;
}
