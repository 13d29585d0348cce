import { Component } from 'react';
import { View } from 'react-native';
import { bytesAt } from './media';
import { requireInNode } from './nodeModules';

/** Stands in for react-native-pdf. It opens the file with PDFium, as Android does, and draws nothing. */
export default class Pdf extends Component {
  componentDidMount() {
    const { readPdf } = requireInNode('./backend/test/support/read-pdf.js');
    const { source, onLoadComplete, onError } = this.props;
    readPdf(bytesAt(source.uri)).then((pages) => onLoadComplete(pages.length), onError);
  }

  setPage(page) {
    this.props.onPageChanged(page);
  }

  render() {
    return <View testID="pdf" />;
  }
}
