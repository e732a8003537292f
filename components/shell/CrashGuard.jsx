import { QueryClientContext } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Component } from 'react';
import { useWording } from '../../context/language';
import { goBack } from '../../hooks/navigation';
import { Button } from '../ui/Button';
import { Placeholder } from '../ui/Placeholder';
import { Centred } from './Centred';

function Crashed({ onTryAgain }) {
  const { COMMON, SHELL } = useWording();
  return (
    <Centred>
      <Placeholder
        icon="error-outline"
        title={SHELL.crashTitle}
        hint={SHELL.crashHint}
        action={{ title: SHELL.tryAgain, onPress: onTryAgain }}
      >
        {router.canGoBack() && <Button variant="plain" title={COMMON.back} onPress={goBack} />}
      </Placeholder>
    </Centred>
  );
}

/** Keeps a crash or a failed read inside its own screen, with a way back. */
export class CrashGuard extends Component {
  static contextType = QueryClientContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  tryAgain = () => {
    this.context.removeQueries({ predicate: ({ state }) => state.status === 'error' });
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onTryAgain={this.tryAgain} />;
  }
}
