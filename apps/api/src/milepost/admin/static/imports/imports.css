#import-progress { display: block; width: 100%; height: 1.25rem; accent-color: var(--primary); }
