export { DiaryLayout as default } from '../../components/app/DiaryLayout';

// A screen opened by a link still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
