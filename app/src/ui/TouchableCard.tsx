// A card or row that is tapped as a whole. A phone's screen reader takes it as one thing, by its label.
export { Touchable as TouchableCard } from './Touchable';
