import { api } from '@league/contract';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { DownloadRow } from './DownloadRow';

export function MyDataRow(): ReactNode {
  return (
    <DownloadRow
      glyph={Download}
      title="Download my data"
      fileName="my-data.json"
      fetchFile={(call, options) => call(api.exportMyData, {}, options)}
    />
  );
}
