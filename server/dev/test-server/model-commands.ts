import type { FakeModelBehavior } from '../fake-model/fake-model-server.js';
import type { TestWorkspace } from './workspace.js';

export function getModelUrl({ model }: TestWorkspace): string {
  return model.url;
}

export function setModelBehavior({ model }: TestWorkspace, behavior: FakeModelBehavior): void {
  model.setBehavior(behavior);
}

export function stopModel({ model }: TestWorkspace): Promise<void> {
  return model.stop();
}
