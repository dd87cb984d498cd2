/** By extension: Android and browsers identify a file by `mimeType`, iOS by `UTI`. */
export const FILE_TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
  png: { mimeType: "image/png", UTI: "public.png" },
} as const;
