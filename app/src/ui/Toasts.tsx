import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { describeFailure, type Message } from './describeFailure';
import { Notice, type NoticeProps } from './Notice';
import { column, radius, space } from './tokens';

const useToast = create<{ toast: NoticeProps | null }>(() => ({ toast: null }));

export function showToast(title: string): void {
  useToast.setState({ toast: { title, tone: 'good' } });
}

export function showWarning(message: Message): void {
  useToast.setState({ toast: { ...message, tone: 'warning' } });
}

export function showFailure(failure: unknown): void {
  useToast.setState({ toast: { ...describeFailure(failure), tone: 'danger' } });
}

export function Toasts(): ReactNode {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), toast.detail ? 7000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <View style={[styles.toast, { top }]}>
        <View style={styles.lifted}>
          <Notice {...toast} spoken />
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: { ...column, position: 'absolute', padding: space.sm, pointerEvents: 'none' },
  lifted: { borderRadius: radius.md, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
});
