export interface PanelAction {
  label: string;
  /** Changes a stand-in and returns a description of the result. */
  run: () => string | Promise<string>;
  /** For a toggle or one of several options: whether it is in effect. */
  isActive?: () => boolean;
}

export interface PanelSection {
  title: string;
  description?: string;
  actions: PanelAction[];
}
