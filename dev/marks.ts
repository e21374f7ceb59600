/** The performance marks that the preview sets, for the benchmark and the browser's profiler. */
export const MARKS = {
  /** The stand-ins are ready, and the app's first render begins. */
  appStart: 'preview:app-start',
  fileShared: 'preview:file-shared',
  /** Followed by the operation: `list`, `stat`, `read` or `write`. */
  cloudCallPrefix: 'preview:cloud-',
};
