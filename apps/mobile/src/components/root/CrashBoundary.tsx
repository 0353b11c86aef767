import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Component, type ReactNode } from "react";
import { Translation } from "react-i18next";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

type State = { crashed: boolean };

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <EmptyState
            alone
            icon={CircleAlert}
            title={t("failure.crashTitle")}
            body={t("failure.crashBody")}
          >
            <Button
              label={t("retry")}
              onPress={() => this.setState({ crashed: false })}
            />
          </EmptyState>
        )}
      </Translation>
    );
  }
}
