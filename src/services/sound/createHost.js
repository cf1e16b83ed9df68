import { useEffect } from 'react';
import { useStore } from 'zustand';
import pageHtml from '../../audioPage/page.generated.js';
import { readPageMessage } from '../../utils/pageMessages.js';

/** The component that keeps the audio page mounted, and watched over while it is. */
export function createHost({ PageView, link, supervisor }) {
  const { attach, mounted } = link;
  return function SoundHost() {
    const { pageNumber } = useStore(mounted);
    useEffect(() => supervisor.start(), []);
    return (
      <PageView
        key={pageNumber}
        ref={attach}
        html={pageHtml}
        onMessage={(text) => link.receive(pageNumber, readPageMessage(text))}
        onGone={() => link.receive(pageNumber, { type: 'died' })}
      />
    );
  };
}
