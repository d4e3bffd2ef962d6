import { createServerTemplate } from '../server/serverTemplate';

export default function createFlowTemplate() {
  return createServerTemplate({ isSeeded: false });
}
