import { serializeGeoJson, serializeKml, type Parcel } from '@windrow/domain';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import { useMembership, useSession } from '@/contexts/session-context';
import { buildFileName } from '@/lib/file-names';
import type { ParcelItem } from '@/services/database/queries/parcel-queries';
import { findRecords } from '@/services/database/record-rows';
import { buildImportPlan, type ImportPlan } from '@/services/files/boundary-import';

import { useToday } from './use-today';

const EXPORT_FORMATS = {
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', serializeParcels: serializeKml },
  geojson: { mimeType: 'application/geo+json', serializeParcels: serializeGeoJson },
};

export interface PickedImport {
  plan: ImportPlan;
  /** The active parcels at the time that `plan` was built. */
  neighbours: Parcel[];
}

interface BoundaryFiles {
  /** Resolves with null when the user picks no file. */
  pickImport(): Promise<PickedImport | null>;
  exportParcels(parcels: ParcelItem[], format: keyof typeof EXPORT_FORMATS): Promise<void>;
}

export function useBoundaryFiles(): BoundaryFiles {
  const { t } = useTranslation();
  const { files, generateId } = useServices();
  const { database } = useSession();
  const { group } = useMembership();
  const today = useToday();
  return {
    async pickImport() {
      const pickedFiles = await files.pickFiles();
      if (pickedFiles.length === 0) return null;
      const parcels = await database.runRead((orm) => findRecords(orm, 'parcels', {}));
      return {
        plan: await buildImportPlan(pickedFiles, parcels, generateId),
        neighbours: parcels.filter(({ status }) => status === 'active'),
      };
    },
    exportParcels(parcels, format) {
      const { mimeType, serializeParcels } = EXPORT_FORMATS[format];
      const fileName = buildFileName([group.name, t('parcels.title'), today], format);
      return files.shareFile({ fileName, mimeType, content: serializeParcels(parcels) });
    },
  };
}
