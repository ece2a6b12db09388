import { RedirectToToday } from "../components/navigation";

export default function NotFoundRoute() {
  return <RedirectToToday />;
}
