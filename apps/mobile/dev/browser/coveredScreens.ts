// On a phone, a screen keeps its layout while another covers it. In a browser, the stack navigator
// sets `display: none`, so each list measures its items as 0 wide and mounts all of them.
const style = document.createElement('style');
style.textContent = `
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
`;
document.head.append(style);
