export interface PanelAction {
  label: string;
  /** Changes a stand-in and returns a description of the result. */
  run: () => string | Promise<string>;
}

export interface PanelSection {
  title: string;
  actions: PanelAction[];
}
