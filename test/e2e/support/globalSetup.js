import { startWebApp } from "@/dev/scripts/webApp";

export default async function setUpWebApp() {
  const webApp = await startWebApp();
  process.env.E2E_BASE_URL = webApp.url;
  return webApp.stop;
}
