export type Routes = {
  List: undefined;
  Editor: { id: string };
  Detail: { id: string };
  Export: { ids: string[] };
  Settings: undefined;
};
