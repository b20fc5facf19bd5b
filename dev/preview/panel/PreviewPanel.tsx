import { NotificationSection } from './NotificationSection';
import './panel.css';
import { RideSection } from './RideSection';
import { ScenarioSection } from './ScenarioSection';
import type { PanelProps } from './types';

/** The controls beside the phone. They are a development tool, so they are in English only. */
export function PreviewPanel(props: PanelProps) {
  return (
    <aside className="panel" lang="en" aria-label="Preview controls">
      <RideSection {...props} />
      <NotificationSection {...props} />
      <ScenarioSection {...props} />
    </aside>
  );
}
