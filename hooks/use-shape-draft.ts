import type { UseQueryResult } from '@tanstack/react-query';
import { getShapeKey, type Parcel } from '@windrow/domain';
import { useEffect, useEffectEvent, useMemo, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/feedback-context';
import { useSession } from '@/contexts/session-context';
import {
  createShapeState,
  getOpenRings,
  reduceShape,
  type ShapeAction,
  type ShapeState,
} from '@/lib/shape-editing';
import {
  saveShapeDraft,
  shapeDraftQuery,
  type ShapeOrigin,
  type StoredShapeDraft,
} from '@/services/database/queries/shape-draft-queries';

import { useAppNavigation } from './use-app-navigation';
import { useLocalQuery } from './use-local-query';

export const DRAWN_ORIGIN: ShapeOrigin = { source: 'drawn', registryRef: null };

export interface ShapeDraft extends ShapeState {
  origin: ShapeOrigin;
  isDirty: boolean;
  /** True from restoring a stored draft until the first edit. */
  isRestored: boolean;
  dispatchAction(action: ShapeAction): void;
  setOrigin(origin: ShapeOrigin): void;
  resetShape(): void;
  /** Call once the parcel is saved. */
  deleteStoredDraft(): Promise<void>;
}

/** Reads the stored draft of `parcelId`, or of a new parcel. */
export function useStoredShapeDraft(
  parcelId?: string,
): UseQueryResult<{ draft: StoredShapeDraft | null }> {
  return useLocalQuery(shapeDraftQuery, { parcelId });
}

/** Edits the shape of `parcel`, or a new shape, and stores the draft after each edit. */
export function useShapeDraft(storedDraft: StoredShapeDraft | null, parcel?: Parcel): ShapeDraft {
  const { t } = useTranslation();
  const { database } = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [{ baseRings, baseShapeKey }] = useState(() => ({
    baseRings: getOpenRings(parcel?.geometry),
    baseShapeKey: parcel ? getShapeKey(parcel.geometry) : null,
  }));
  const [state, dispatchAction] = useReducer(
    reduceShape,
    storedDraft?.baseShapeKey === baseShapeKey ? storedDraft.rings : baseRings,
    createShapeState,
  );
  const [origin, setOrigin] = useState(storedDraft?.origin ?? DRAWN_ORIGIN);
  const { rings, history } = state;
  const isDirty = useMemo(
    () => JSON.stringify(rings) !== JSON.stringify(baseRings),
    [rings, baseRings],
  );
  const hasStoredDraft = useRef(false);

  async function storeDraft(draft: StoredShapeDraft | null): Promise<void> {
    try {
      await saveShapeDraft(database, parcel?.id, draft);
      hasStoredDraft.current = draft !== null;
    } catch {
      showToast(t('errors.unexpected'), 'danger');
    }
  }

  const storeEditedDraft = useEffectEvent(storeDraft);
  useEffect(() => {
    void storeEditedDraft(isDirty ? { rings, origin, baseShapeKey } : null);
  }, [isDirty, rings, origin, baseShapeKey]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasStoredDraft.current) showToast(t('parcels.editor.draftKept'), 'brand');
      }),
    [navigation, showToast, t],
  );

  return {
    ...state,
    origin,
    isDirty,
    isRestored: isDirty && history.length === 0,
    dispatchAction,
    setOrigin,
    resetShape() {
      dispatchAction({ type: 'replaceRings', rings: baseRings });
      if (origin.source === 'registry') setOrigin(DRAWN_ORIGIN);
    },
    deleteStoredDraft: () => storeDraft(null),
  };
}
