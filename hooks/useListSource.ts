import { getStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { useDeferredValue, useMemo, useState } from "react";

import type { ListItem } from "@/engine/roster/reader/listItem";
import { assertByteCount, RosterError } from "@/engine/roster/reader/listLimits";
import { decodeRoster, readRoster } from "@/engine/roster/reader/readRoster";
import { readDocumentBytes } from "@/lib/documentBytes";

import { usePendingAction } from "./usePendingAction";

interface ListSource {
  text: string;
  fileName: string | null;
}

export type ListSourceState = ReturnType<typeof useListSource>;

/** Android and Windows report a CSV file under any of these types. */
const LIST_MIME_TYPES = ["text/*", "text/csv", "application/csv", "application/vnd.ms-excel"];
const PASTE_MESSAGE = "Nothing to paste. Copy your list first, or paste it into the box.";
const FILE_MESSAGE = "That file couldn't be opened. Try again, or paste the names.";

async function readClipboard(): Promise<ListSource> {
  const text = await getStringAsync();
  if (text.trim() === "") throw new RosterError(PASTE_MESSAGE);
  assertByteCount(text.length);
  return { text, fileName: null };
}

async function readPickedFile(): Promise<ListSource | null> {
  const { assets } = await getDocumentAsync({ type: LIST_MIME_TYPES, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  assertByteCount(asset.size ?? 0);
  return { text: decodeRoster(await readDocumentBytes(asset)), fileName: asset.name };
}

function readItems(text: string): { items: ListItem[]; readError: string | null } {
  try {
    return { items: readRoster(text), readError: null };
  } catch (error) {
    if (!(error instanceof RosterError)) throw error;
    return { items: [], readError: error.message };
  }
}

/** Holds a sign-up list that was typed, pasted or picked. A failed load keeps the current list. */
export function useListSource() {
  const [source, setSource] = useState<ListSource>({ text: "", fileName: null });
  const [loadError, setLoadError] = useState<string | null>(null);
  const { runAction } = usePendingAction<"load">();
  const deferredText = useDeferredValue(source.text);
  const { items, readError } = useMemo(() => readItems(deferredText), [deferredText]);

  function replaceSource(nextSource: ListSource) {
    setSource(nextSource);
    setLoadError(null);
  }

  const loadSource = (readSource: () => Promise<ListSource | null>, failureMessage: string) =>
    runAction("load", async () => {
      try {
        const nextSource = await readSource();
        if (nextSource) replaceSource(nextSource);
      } catch (error) {
        setLoadError(error instanceof RosterError ? error.message : failureMessage);
      }
    });

  return {
    ...source,
    items,
    error: loadError ?? readError,
    setText: (text: string) => replaceSource({ text, fileName: null }),
    pasteText: () => loadSource(readClipboard, PASTE_MESSAGE),
    pickFile: () => loadSource(readPickedFile, FILE_MESSAGE),
  };
}
