import { useState } from 'react';

export interface Selection {
  ids: ReadonlySet<string>;
  toggleId(id: string): void;
  setSelected(ids: string[], isSelected: boolean): void;
}

export function useSelection(initialIds: string[] = []): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));

  function setSelected(changedIds: string[], isSelected: boolean): void {
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const id of changedIds) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  return { ids, setSelected, toggleId: (id) => setSelected([id], !ids.has(id)) };
}
