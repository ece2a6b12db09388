import { Component } from "react";
import ErrorScreen from "./ErrorScreen";

/** Replaces children with the error screen after a render error, which it passes to onError. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <ErrorScreen cause="render" onRetry={() => this.setState({ hasError: false })} />;
    }

    return this.props.children;
  }
}
