// The builder has checked this file, and the type checker must run before it is built.
declare module '@pista-b/content/bundle.json' {
  import type { Bundle } from '@pista-b/core/course';

  const bundle: Bundle;
  export default bundle;
}
