import { useQuery } from '@tanstack/react-query';
import { files } from '../data/device/files';

/** An address for the student's photo, or undefined when there is none to show. */
export function usePhoto({ id, photoPath }) {
  return useQuery({
    queryKey: [id, 'photo', photoPath],
    queryFn: () => files.uriOf(photoPath),
    enabled: Boolean(photoPath),
    meta: { tables: [] },
  }).data;
}
