import { useEffect, useState } from 'react';

import { fileStore } from '@/services/device/fileStore';
import { reportProblem } from '@/services/problems';

/** A URI for a file of the media folder; undefined until it is known. */
export function useMediaUri(file: string): string | undefined {
  const [known, setKnown] = useState<{ file: string; uri: string }>();
  useEffect(() => {
    let wanted = true;
    fileStore.uri(file).then(
      (uri) => wanted && setKnown({ file, uri }),
      (error: unknown) => wanted && reportProblem(error),
    );
    return () => {
      wanted = false;
    };
  }, [file]);
  return known?.file === file ? known.uri : undefined;
}
