import {useNavigation, useRoute} from '@react-navigation/native';

/** Changes the screen's own link, without going anywhere. */
export function useSetParams<Params>(): (params: Partial<Params>) => void {
  return useNavigation().setParams as never;
}

/** A screen's pill switch, kept in its link as `view`. Anything unknown opens the first. */
export function useView<View extends string>(options: Record<View, string>) {
  const setParams = useSetParams<{view: View}>();
  const linked = (useRoute().params as {view?: string} | undefined)?.view;
  const views = Object.keys(options) as View[];
  return {
    options,
    value: views.find(view => view === linked) ?? views[0]!,
    onChange: (view: View) => setParams({view}),
  };
}
